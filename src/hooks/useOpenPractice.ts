import { useNavigation } from '@react-navigation/native';

import type { PracticeTarget } from '@/api/coach';

/** Returns a function that opens the screen of a Coach card or a Practise button. */
export function useOpenPractice(): (target: PracticeTarget) => void {
  const navigation = useNavigation();

  return (target) => {
    switch (target.practiceType) {
      case 'writing':
        return navigation.navigate('Editor', {
          type: target.draftType,
          promptId: target.promptId ?? undefined,
        });
      case 'speaking': {
        const { personaId, scenario } = target;
        // These two start from a job advert or a situation, which the picker asks for.
        return scenario === 'interview' || scenario === 'custom'
          ? navigation.navigate('ScenarioPicker', { personaId, scenario })
          : navigation.navigate('Conversation', { personaId, scenario });
      }
      case 'reading':
        return navigation.navigate('Reader', { articleId: target.articleId });
      case 'game':
        return navigation.navigate('GameRound', {
          game: target.game,
          patternId: target.patternId ?? undefined,
        });
      case 'review':
        return navigation.navigate('Review');
    }
  };
}
