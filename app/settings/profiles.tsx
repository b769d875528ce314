export { ProfileListScreen as default } from '@/features/settings/profile-list/ProfileListScreen'
