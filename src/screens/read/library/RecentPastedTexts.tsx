import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { SectionHeading } from '@/components/SectionHeading';
import { Column } from '@/components/Stack';
import { SPACING } from '@/theme/tokens';

import { ArticleCard } from './ArticleCard';
import { useLibrary } from './useLibrary';

const MAX_SHOWN_COUNT = 2;

interface RecentPastedTextsProps {
  /** The text that Continue reading already shows. */
  continuedId: string | undefined;
  onShowAll(): void;
}

/** The learner's newest texts, above the library's articles, where no import can bury them. */
export function RecentPastedTexts({
  continuedId,
  onShowAll,
}: RecentPastedTextsProps): ReactElement | null {
  const articles = useLibrary('pasted').articles.filter(({ id }) => id !== continuedId);
  if (articles.length === 0) {
    return null;
  }

  return (
    <Column gap="section" style={styles.section}>
      {articles.slice(0, MAX_SHOWN_COUNT).map((article) => (
        <ArticleCard key={article.id} article={article} />
      ))}
      {articles.length > MAX_SHOWN_COUNT && (
        <Button variant="secondary" isCompact label="See all your texts" onPress={onShowAll} />
      )}
      <SectionHeading title="From the library" />
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: SPACING.section },
});
