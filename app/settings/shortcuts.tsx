export { ShortcutsScreen as default } from '@/features/settings/about/ShortcutsScreen'
