import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Article } from '@/api/reading';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { PressableSurface } from '@/components/PressableSurface';
import { Column, Row } from '@/components/Stack';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useUserScope } from '@/hooks/useUserScope';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';
import { joinLabels } from '@/wording/joinLabels';

import { SOURCE_LABELS } from '../articleLabels';
import { DeleteTextButton } from './DeleteTextButton';

/** The title and the credit, which some licences require at the top. */
export function ArticleHeading({ article }: { article: Article }): ReactElement {
  const hasFinishedAnArticle = useStore(useUserScope().reading.state, ({ positions }) =>
    positions.some((position) => position.isFinished),
  );

  return (
    <Column gap="small" style={styles.heading}>
      <AppText variant="overline" color="textMuted">
        {joinLabels([SOURCE_LABELS[article.source], article.cefr, `${article.minutes} min`])}
      </AppText>
      <AppText role="heading" variant="proseTitle">
        {article.title}
      </AppText>
      <Row>
        <AppText variant="caption" color="textSecondary" style={styles.credit}>
          {formatCredit(article)}
        </AppText>
        {article.source === 'pasted' && (
          <Row style={styles.deleteButton}>
            <DeleteTextButton articleId={article.id} />
          </Row>
        )}
      </Row>
      {article.url && <OriginalLink url={article.url} />}
      {!hasFinishedAnArticle && (
        <Notice
          tint="blue"
          icon="hand-left-outline"
          message="Tap a word for its meaning. Press and hold a sentence to simplify it."
        />
      )}
    </Column>
  );
}

function OriginalLink({ url }: { url: string }): ReactElement {
  const openUrl = useOpenUrl();

  return (
    <PressableSurface isFlat role="link" onPress={() => openUrl(url)} style={styles.link}>
      <AppText variant="label" color="blue">
        Read the original
      </AppText>
      <Icon name="open-outline" size={15} color="blue" />
    </PressableSurface>
  );
}

function formatCredit({
  source,
  isExplainer,
  author,
  publisher,
  publishedAt,
  license,
}: Article): string {
  if (source === 'pasted') {
    return 'Only you can see this text.';
  }
  if (isExplainer) {
    return 'An explainer written for Offcuff, not a news report.';
  }
  const date = format(parseISO(publishedAt), 'd MMM yyyy');
  const byline = joinLabels([author && `By ${author}`, publisher, date]);
  return license ? `${byline}\nLicence: ${license}` : byline;
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACING.section },
  // The button's touch target is larger than its icon, which lines up with the text's edge.
  deleteButton: { marginVertical: -SPACING.small, marginRight: -SPACING.sibling },
  credit: { flex: 1 },
  link: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.sibling,
  },
});
