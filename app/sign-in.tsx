export { SignInSheetScreen as default } from '@/features/login/SignInSheetScreen'
