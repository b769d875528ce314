export { HomeScreen as default } from '@/features/chat/HomeScreen'
