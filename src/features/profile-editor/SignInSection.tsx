import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import type { ReactElement } from 'react'

import { Footnote } from '@/components/ui/Footnote'
import { Row } from '@/components/ui/Row'
import { SecretFieldRow } from '@/components/ui/SecretFieldRow'
import { Section } from '@/components/ui/Section'
import { SwitchRow } from '@/components/ui/SwitchRow'
import { Text } from '@/components/ui/Text'
import { TextFieldRow } from '@/components/ui/TextFieldRow'

import type { DraftErrors, LoginDraft, ProfileDraft } from './profileDraft'

export interface SignInSectionProps {
  draft: ProfileDraft
  errors: DraftErrors
  totpCode: string | null
  onChange(changes: Partial<ProfileDraft>): void
  onUnlockLogin(): void
}

function getFootnoteText({ autoLogin, login }: ProfileDraft): string {
  if (!autoLogin) return 'Signs you in again whenever your session ends.'
  const storageText =
    'Your login stays in this phone’s secure storage and goes only to this server.'
  return login ? `${storageText} Without a 2FA secret, you type the code yourself.` : storageText
}

export function SignInSection({
  draft,
  errors,
  totpCode,
  onChange,
  onUnlockLogin,
}: SignInSectionProps): ReactElement {
  const login = draft.autoLogin ? draft.login : null

  function getFieldProps(fieldName: keyof LoginDraft): {
    value: string | undefined
    errorMessage: string | undefined
    onChangeText(text: string): void
  } {
    return {
      value: login?.[fieldName],
      errorMessage: errors[fieldName],
      onChangeText: (text) => onChange({ login: login && { ...login, [fieldName]: text } }),
    }
  }

  return (
    <Section title="Sign-in" footer={<Footnote text={getFootnoteText(draft)} />}>
      <SwitchRow
        label="Sign in automatically"
        onValueChange={(autoLogin) => onChange({ autoLogin })}
        value={draft.autoLogin}
      />
      {draft.autoLogin && !login && (
        <Row
          icon={LockKeyhole}
          indicator="disclosure"
          label="Saved login"
          onPress={onUnlockLogin}
          value="Unlock to edit"
        />
      )}
      {login && (
        <TextFieldRow
          {...getFieldProps('username')}
          label="Username"
          autoComplete="username"
          inputMode="email"
          placeholder="Email or username"
        />
      )}
      {login && (
        <SecretFieldRow
          {...getFieldProps('password')}
          label="Password"
          autoComplete="current-password"
          placeholder="Required"
        />
      )}
      {login && (
        <SecretFieldRow
          {...getFieldProps('totpSecret')}
          label="2FA secret"
          autoComplete="off"
          placeholder="None"
        />
      )}
      {login && totpCode && (
        <Row
          label="Current code"
          description="Compare it with your authenticator app."
          trailing={<Text variant="mono">{`${totpCode.slice(0, 3)} ${totpCode.slice(3)}`}</Text>}
        />
      )}
    </Section>
  )
}
