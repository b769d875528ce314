export { PauseScreen as default } from '@/features/settings/speech/PauseScreen'
