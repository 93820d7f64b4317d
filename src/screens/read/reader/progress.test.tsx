import { fireEvent, screen } from '@testing-library/react-native';

import { createArticle, openReader } from '@test/readingFixtures';
import { pressButton } from '@test/userActions';

const SECTION_TITLES = ['Introduction', 'Methods', 'Results'];

function createPaper(sectionTitles: string[]) {
  const article = createArticle(sectionTitles.flatMap((title) => [[title], ['We met.']]));
  const paragraphs = article.paragraphs.map((paragraph, index) => ({
    ...paragraph,
    isHeading: index % 2 === 0,
  }));
  return { ...article, paragraphs };
}

describe('the progress bar', () => {
  it.each([
    [500, 50, '2 min left'],
    [1000, 100, 'The end'],
    [-40, 0, '4 min left'],
  ])('at offset %i of 1,000 shows %i%% and "%s"', async (y, expectedPercentage, expectedText) => {
    await openReader(createArticle([['We met.']]));

    fireEvent.scroll(screen.getByLabelText('We met.'), {
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: { width: 400, height: 1900 },
        layoutMeasurement: { width: 400, height: 900 },
      },
    });

    expect(screen.getByLabelText('Read so far')).toHaveAccessibilityValue({
      now: expectedPercentage,
    });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Contents', () => {
  it('lists the headings of a paper', async () => {
    await openReader(createPaper(SECTION_TITLES));

    await pressButton('Contents');

    expect(
      screen.getAllByRole('button', { name: /^(?:Introduction|Methods|Results)$/ }),
    ).toHaveLength(3);
  });

  it('is not offered for a text with two headings', async () => {
    await openReader(createPaper(SECTION_TITLES.slice(1)));

    expect(screen.queryByRole('button', { name: 'Contents' })).toBeNull();
  });
});
