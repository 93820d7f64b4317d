import fastCheck from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { type Checker, createChecker } from './checker';
import type { CheckerItem } from './checker-item';
import { applyItems } from './corrected-text';
import { typographyRules } from './find-typography-items';
import { loadPatterns } from './patterns';

const STARTUP_TIMEOUT_MS = 60_000;

let checker: Checker;

beforeAll(async () => {
  checker = await createChecker();
}, STARTUP_TIMEOUT_MS);

function checkWriting(text: string): Promise<CheckerItem[]> {
  return checker.checkText({ text, mode: 'writing' });
}

async function correctWriting(text: string): Promise<string> {
  return applyItems(text, await checkWriting(text));
}

describe('correct text', () => {
  it.each([
    'I like the team’s plan.',
    'Our SLO dropped after the gRPC rollout.',
    'We analysed the behaviour.',
    'We analyzed the behavior.',
    'She travelled to the centre and prioritised her favourite programme.',
    'Thandiwe and Krzysztof met Nguyen in Ljubljana.',
    'See https://example.com/teh/informations?i=1 or write to i.recieve@example.com.',
    'Run `he go teh` and open config_loader.py first.',
    'Hi Sam,\n\nthanks again\n\nBest regards,\nAna',
    'Write it to System.Console or Serilog.Logger first.',
    'The lysate was incubated with a ligase.',
    'The leaves store malate at night.',
    'Cancel it 48 hrs before you arrive.',
    'The moth Manduca sexta feeds on Nicotiana attenuata.',
    'We cache it in redis and test it with pytest. npm installs the rest.',
    'Shall we get a matcha with Sophie van der Zee?',
    'Cameron dialled the number and smelt smoke.',
    'Call res.Send(a,b) with retries=3,mode=fast in /etc/app/cnf.',
    'Let i be the index.',
    'Thanks, that helps.\n\n> we has a problem with teh build',
    'Try this:\n```\nfor i in rows: print(i , teh)\n```',
  ])('has no item in %j', async (text) => {
    expect(await checkWriting(text)).toEqual([]);
  });
});

describe('spans', () => {
  it('highlights only the faulty word after emoji', async () => {
    const text = 'Great news 🎉🎉 we has a date.';

    const items = await checkWriting(text);

    expect(items.map(({ start, end }) => text.slice(start, end))).toEqual(['has']);
  });

  it('finds the same faults with curly apostrophes, CRLF and no-break spaces', async () => {
    const cleanText = "He don't know.\nIt depends of the budget.";
    const pastedText = 'He don’t know.\r\nIt depends\u00a0of the budget.';

    expect(await correctWriting(cleanText)).toBe("He doesn't know.\nIt depends on the budget.");
    expect(await correctWriting(pastedText)).toBe(
      'He doesn’t know.\r\nIt depends\u00a0on the budget.',
    );
  });

  it('moves the items of an unchanged paragraph after an edit above it', async () => {
    await checkWriting('Hello.\nWe has a date.');

    expect(await correctWriting('Hello again.\nWe has a date.')).toBe(
      'Hello again.\nWe have a date.',
    );
  });

  it('returns ordered, non-empty, disjoint spans for any mix of words', async () => {
    const pieces = "i he don't has a an the teh informations of depend alot , . ? 🎉 \n `".split(
      ' ',
    );
    const texts = fastCheck.array(fastCheck.constantFrom(...pieces), { maxLength: 20 });

    await fastCheck.assert(
      fastCheck.asyncProperty(texts, async (words) => {
        const text = words.join(' ');
        let previousEnd = 0;
        for (const { start, end } of await checkWriting(text)) {
          expect(start).toBeGreaterThanOrEqual(previousEnd);
          expect(end).toBeGreaterThan(start);
          previousEnd = end;
        }
        expect(previousEnd).toBeLessThanOrEqual(text.length);
      }),
    );
  });
});

describe('hard-wrapped text', () => {
  const body =
    'The final price of the new contract depends\nof the volume, and we would like to agree on\nit before the end of the month.';

  it.each(['\n', '\r\n'])('corrects a fault that spans the line break %j', async (lineBreak) => {
    const text = body.replaceAll('\n', lineBreak);

    expect(await correctWriting(text)).toBe(text.replace('of the volume', 'on the volume'));
  });

  it('gets the same feedback and scores as the unwrapped text', async () => {
    const settings = { type: 'essay', audience: null } as const;

    expect(await checker.checkDraft({ ...settings, body })).toEqual(
      await checker.checkDraft({ ...settings, body: body.replaceAll('\n', ' ') }),
    );
  });
});

describe('two faults side by side', () => {
  it('keeps both corrections when both are needed', async () => {
    expect(await correctWriting("She don't likes it.")).toBe("She doesn't like it.");
  });

  it('finds a fault that another one hides', async () => {
    expect(await correctWriting('Their is two options.')).toBe('There are two options.');
  });

  it('explains both changes when one item makes two', async () => {
    const [item] = await checkWriting('She make a photo.');

    expect(item?.message).toMatch(/“take” a photo.*ends in -s/);
  });

  it('drops a correction that its neighbor makes wrong', async () => {
    expect(await correctWriting('He denied to take the money.')).toBe(
      'He refused to take the money.',
    );
  });
});

describe('suggestions', () => {
  it('keeps the tense of the replaced verb, whatever the form of its subject', async () => {
    expect(await correctWriting('Unemployment raised sharply.')).toBe('Unemployment rose sharply.');
  });
});

describe('spelling', () => {
  it.each([
    ['We recieved your mesage.', 'We received your message.'],
    ['She teached us well.', 'She taught us well.'],
    ['We have choosed a date.', 'We have chosen a date.'],
    ['It took alot of work.', 'It took a lot of work.'],
    ['Finaly, we agreed.', 'Finally, we agreed.'],
    ['Unfortunatly, we are late.', 'Unfortunately, we are late.'],
  ])('corrects %j', async (text, expected) => {
    expect(await correctWriting(text)).toBe(expected);
  });

  it('leaves an unknown word alone when it is far from any correction', async () => {
    expect(await checkWriting('The plant responds to the lysate.')).toEqual([]);
  });

  it('offers a distant correction when the paragraph has another misspelling', async () => {
    expect(await correctWriting('We recieved as much as posssbale.')).toBe(
      'We received as much as possible.',
    );
  });

  it('makes one item of a misspelling and a grammar fault in the same word', async () => {
    expect(await checkWriting('She beleive in the plan.')).toMatchObject([
      { start: 4, end: 11, suggestion: 'believes' },
    ]);
  });
});

describe('speech mode', () => {
  it('corrects grammar but not spelling, capitals or commas', async () => {
    const text = 'however i think it depends of the bugdet';

    const items = await checker.checkText({ text, mode: 'speech' });

    expect(applyItems(text, items)).toBe('however i think it depends on the bugdet');
  });
});

describe('checkDraft', () => {
  it('returns no item for a draft in another language', async () => {
    const body = 'Hola, te escribo para confirmar la reunión del lunes con el equipo de ventas.';

    const result = await checker.checkDraft({ body, type: 'email', audience: 'client' });

    expect(result).toMatchObject({ isEnglish: false, items: [] });
  });

  it('gives every item a declared pattern of its category', async () => {
    const body =
      'i need the informations , and he dont has it. Send it until friday becuase of this.';

    const { items } = await checker.checkDraft({ body, type: 'email', audience: 'manager' });

    const patterns = loadPatterns();
    expect(items.map(({ patternId }) => patterns.get(patternId)?.category)).toEqual(
      items.map(({ category }) => category),
    );
  });
});

describe.each(typographyRules)('typography rule $id', ({ example, corrected, counterExample }) => {
  it('corrects its example', async () => {
    expect(await correctWriting(example)).toBe(corrected);
  });

  it('leaves its counter-example alone', async () => {
    expect(await checkWriting(counterExample)).toEqual([]);
  });
});
