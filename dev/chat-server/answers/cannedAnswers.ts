import type { TimedAnswer } from '../types'

const CANNED_ANSWERS: (TimedAnswer & { pattern: RegExp })[] = [
  {
    pattern: /\bcharg/i,
    text:
      'There are two fast chargers at the harbor car park, about 2.5 miles from the bridge. ' +
      'Twenty minutes there will get you home with plenty to spare.\n\n' +
      'If both are taken, the garden center on Mill Lane has four more.',
  },
  {
    pattern: /\b(road|route|traffic|drive)\b/i,
    text:
      'Yes, by about twelve minutes. The motorway has roadworks after the second junction, so ' +
      'traffic is down to one lane.\n\nLeave before 5 p.m. and you will miss the ferry queue too.',
  },
  {
    pattern: /\b(briefing|weather|agenda)\b/i,
    text:
      'It stays dry until the evening, with a high of 17 degrees. You have three things today:\n\n' +
      '- **9:30** Planning call with Priya\n- **13:00** Lunch at the market\n' +
      '- **16:15** Checkup with Dr. Lund\n\nTake a jacket if you walk home.',
  },
  {
    pattern: /\b(cook|dinner|recipe)\b/i,
    text:
      'Lemon pasta takes fifteen minutes.\n\n1. Boil the spaghetti and keep a cup of the water.\n' +
      '2. Warm olive oil with garlic and lemon zest.\n3. Toss everything with parmesan and a ' +
      'splash of the water.\n\nFinish with black pepper and the lemon juice.',
  },
  {
    pattern: /\b(code|script|function|python)\b/i,
    text:
      'This script lists the five largest files in a folder.\n\n```python\n' +
      'from pathlib import Path\n\nfiles = Path(".").glob("*.*")\n' +
      'sizes = {f: f.stat().st_size for f in files}\n' +
      'print(sorted(sizes, key=sizes.get)[-5:])\n```\n\nRun it in the folder you want to check.',
  },
  {
    pattern: /\b(why|think)\b/i,
    reasoning: 'A short explanation will do. Start with the cause, then give one example.',
    text:
      'The sky is a good example of how light scatters. Air deflects blue light much more than ' +
      'red, so blue reaches you from every direction.\n\nAt sunset the light crosses far more ' +
      'air, and mostly red and orange are left.',
  },
]

const FALLBACK_ANSWER: TimedAnswer = {
  text:
    'I am a test server, so I only know a few topics. Ask me whether the coast road is faster, ' +
    'where to charge, or what to cook tonight.\n\nI can also give you a morning briefing, write ' +
    'a Python script, or tell you where to get help.',
}

/** `outsideUrl` is an origin other than the chat server's, for an answer with an outside link. */
export function findCannedAnswer(question: string, outsideUrl: string): TimedAnswer {
  if (/\b(help|link|links|contact)\b/i.test(question)) {
    return {
      text:
        `The [help page](${outsideUrl}/help) covers most account questions. ` +
        'For anything else, [write to the administrator](mailto:admin@earshot.test).',
    }
  }
  return CANNED_ANSWERS.find(({ pattern }) => pattern.test(question)) ?? FALLBACK_ANSWER
}
