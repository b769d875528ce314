export { ProfileEditorScreen as default } from '@/features/profile-editor/ProfileEditorScreen'
