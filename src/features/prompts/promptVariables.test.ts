import { fillPromptVariables, listPromptVariables } from './promptVariables'

const CONTEXT = { values: {}, userName: 'Ann Lee', now: new Date(2031, 2, 4, 7, 5, 9) }

describe('listPromptVariables', () => {
  it('lists distinct variables in order of appearance', () => {
    expect(listPromptVariables('{{city}} to {{ home town }} via {{ city }}')).toEqual([
      { name: 'city', choices: [] },
      { name: 'home town', choices: [] },
    ])
  })

  it('lists the choices of a variable', () => {
    expect(listPromptVariables('{{tone: formal | business casual|}}')).toEqual([
      { name: 'tone', choices: ['formal', 'business casual'] },
    ])
  })

  it('keeps colons inside choices', () => {
    expect(listPromptVariables('{{time:9:00|17:30}}')).toEqual([
      { name: 'time', choices: ['9:00', '17:30'] },
    ])
  })

  it('treats a colon without choices as part of the name', () => {
    expect(listPromptVariables('{{topic: any}}')).toEqual([{ name: 'topic: any', choices: [] }])
  })

  it('merges placeholders that share a name', () => {
    expect(listPromptVariables('{{tone}} {{tone:dry|warm}}')).toEqual([
      { name: 'tone', choices: ['dry', 'warm'] },
    ])
  })

  it('omits special variables in any letter case', () => {
    const text = '{{current_date}} {{ CURRENT_USER }} {{Iso_Datetime}} {{current_datetime}}'
    expect(listPromptVariables(text)).toEqual([])
  })

  it('ignores braces that name no variable', () => {
    expect(listPromptVariables('{{}} {{ }} {"a":{"b":1}} {{open')).toEqual([])
  })
})

describe('fillPromptVariables', () => {
  it('fills every placeholder of a variable', () => {
    const context = { ...CONTEXT, values: { tone: 'dry' } }
    expect(fillPromptVariables('{{tone:dry|warm}}, {{ tone }}', context)).toBe('dry, dry')
  })

  it('inserts values literally', () => {
    const context = { ...CONTEXT, values: { a: '$& {{b}} {{current_user}}', b: 'B' } }
    expect(fillPromptVariables('{{a}} {{b}}', context)).toBe('$& {{b}} {{current_user}} B')
  })

  it('keeps a placeholder that has no value', () => {
    const context = { ...CONTEXT, values: { city: '' } }
    expect(fillPromptVariables('{{city}} {{constructor}}', context)).toBe(
      '{{city}} {{constructor}}',
    )
  })

  it('fills current_user in any letter case', () => {
    expect(fillPromptVariables('{{ Current_User }}', CONTEXT)).toBe('Ann Lee')
  })

  it('fills current_date with the local date and weekday', () => {
    expect(fillPromptVariables('{{current_date}}', CONTEXT)).toBe('2031-03-04 (Tuesday)')
  })

  it.each([
    [0, '+00:00'],
    [-330, '+05:30'],
    [210, '-03:30'],
  ])('fills current_datetime for the timezone offset %d', (offsetMinutes, expectedOffset) => {
    const now = new Date(CONTEXT.now)
    jest.spyOn(now, 'getTimezoneOffset').mockReturnValue(offsetMinutes)

    expect(fillPromptVariables('{{current_datetime}}', { ...CONTEXT, now })).toBe(
      `2031-03-04 07:05:09 ${expectedOffset} (Tuesday)`,
    )
  })

  it('fills iso_datetime in UTC', () => {
    const now = new Date('2031-03-04T07:05:09+02:00')
    expect(fillPromptVariables('{{iso_datetime}}', { ...CONTEXT, now })).toBe(
      '2031-03-04T05:05:09.000Z',
    )
  })
})
