import { WORD_LIMITS, WORD_SOURCE_TYPES, WORD_STATUSES } from '@offcuff/domain';
import { type ReactElement, useState } from 'react';

import { ChipGroup } from '@/components/ChipGroup';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import type { WordFilter } from '@/stores/wordEntry';
import { WORD_STATUS_LABELS } from '@/wording/labels';

import { WORD_SOURCE_LABELS } from '../wordbookWording';

const STATUS_OPTIONS = [
  { value: undefined, label: 'All' },
  ...WORD_STATUSES.map((value) => ({ value, label: WORD_STATUS_LABELS[value] })).reverse(),
];
const SOURCE_OPTIONS = [
  { value: undefined, label: 'Any source' },
  ...WORD_SOURCE_TYPES.map((value) => ({ value, label: WORD_SOURCE_LABELS[value] })),
];

interface WordFiltersProps {
  filter: WordFilter;
  onChange(filter: WordFilter): void;
}

export function WordFilters({ filter, onChange }: WordFiltersProps): ReactElement {
  const [areSourcesShown, setAreSourcesShown] = useState(false);

  /** Hiding the sources also clears their filter, so that no filter is active but invisible. */
  function toggleSources(): void {
    setAreSourcesShown(!areSourcesShown);
    onChange({ ...filter, sourceType: undefined });
  }

  const clearButton = filter.query ? (
    <IconButton
      icon="close-circle"
      variant="plain"
      label="Clear search"
      onPress={() => onChange({ ...filter, query: '' })}
    />
  ) : null;

  return (
    <Column gap="small">
      <Row>
        <Column isFlexible>
          <TextField
            label="Search"
            isLabelHidden
            placeholder="Search"
            icon="search"
            value={filter.query ?? ''}
            onChangeText={(query) => onChange({ ...filter, query })}
            maxLength={WORD_LIMITS.maxTermLength}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            trailing={clearButton}
          />
        </Column>
        <IconButton
          icon="options-outline"
          variant={areSourcesShown ? 'primary' : 'secondary'}
          label={areSourcesShown ? 'Clear source filter' : 'Filter by source'}
          onPress={toggleSources}
        />
      </Row>
      <Column gap="none">
        <ChipGroup
          label="Status"
          options={STATUS_OPTIONS}
          selectedValue={filter.status}
          onSelect={(status) => onChange({ ...filter, status })}
        />
        {areSourcesShown && (
          <ChipGroup
            label="Source"
            options={SOURCE_OPTIONS}
            selectedValue={filter.sourceType}
            onSelect={(sourceType) => onChange({ ...filter, sourceType })}
          />
        )}
      </Column>
    </Column>
  );
}
