@import './base.css';
@import './auth.css';
@import './chat.css';
@import './messages.css';
