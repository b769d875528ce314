export type TestLogin = {
  name: string
  email: string
  password: string
  totpSecret: string | null
}

export const passwordLogin = {
  name: 'Alex Rivera',
  email: 'alex@earshot.test',
  password: 'coast-road-2468',
  totpSecret: null,
} satisfies TestLogin

export const totpLogin = {
  name: 'Sam Okafor',
  email: 'sam@earshot.test',
  password: 'ferry-queue-1357',
  totpSecret: 'MVQXE43IN52C25DFON2C243FMNZGK5BB',
} satisfies TestLogin

export const testLogins: readonly TestLogin[] = [passwordLogin, totpLogin]
