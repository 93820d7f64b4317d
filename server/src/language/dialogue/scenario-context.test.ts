import { describe, expect, it } from 'vitest';

import { content, playDialogue } from '../../../test/play-dialogue';
import { analyzeScenarioContext } from './scenario-context';

const ADVERT = `Senior Backend Engineer at Finly, Berlin
Finly is a fast-growing company. You will own our payments API.
Requirements:
- Experience with Kubernetes, Node.js and CI/CD
- Strong communication skills`;

describe('analyzeScenarioContext', () => {
  it('finds the role of an advert', () => {
    expect(analyzeScenarioContext(content, ADVERT).role).toBe('Senior Backend Engineer');
  });

  it('finds an advert’s subjects, but not its company, its city or its boilerplate', () => {
    expect(analyzeScenarioContext(content, ADVERT).terms.toSorted()).toEqual([
      'CI/CD',
      'Kubernetes',
      'Node.js',
      'the payments API',
    ]);
  });

  it('turns the learner’s “my” into “your”', () => {
    expect(analyzeScenarioContext(content, 'I want to discuss my thesis').terms).toEqual([
      'your thesis',
    ]);
  });
});

describe('a conversation with a context', () => {
  it('asks about one of its terms second', () => {
    const answers = [
      'I have built and run online shops for about ten years, mostly in small teams.',
    ];

    const { lastText } = playDialogue({
      personaId: 'daniel',
      scenario: 'interview',
      scenarioContext: ADVERT,
      answers,
    });

    expect(lastText).toContain('Kubernetes');
  });

  it('plays the other person in a situation that it recognizes', () => {
    const scenarioContext = 'I need to ask my landlord to fix the heating.';

    expect(
      playDialogue({ personaId: 'thea', scenario: 'custom', scenarioContext }).lastText,
    ).toContain('I’ll play the person you’re complaining to. What seems to be the problem?');
  });

  it('names the subject of any other custom scenario', () => {
    const scenarioContext = 'A chat about the holiday rota';

    expect(
      playDialogue({ personaId: 'thea', scenario: 'custom', scenarioContext }).lastText,
    ).toContain('So this is about the holiday rota.');
  });
});
