import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { deletePastedText } from '@/api/reading';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ErrorNotice } from '@/components/Notice';
import { useToast } from '@/hooks/useToast';
import { useUserScope } from '@/hooks/useUserScope';

import { evictArticle } from './evictArticle';

interface DeleteTextSheetProps {
  articleId: string;
  onCancel(): void;
}

export function DeleteTextSheet({ articleId, onCancel }: DeleteTextSheetProps): ReactElement {
  const navigation = useNavigation();
  const userScope = useUserScope();
  const showToast = useToast();
  const deletion = useMutation({
    mutationFn: () => deletePastedText(userScope.api, articleId),
    async onSuccess() {
      await evictArticle(userScope, articleId);
      showToast({ message: 'Text deleted' });
      navigation.goBack();
    },
  });

  return (
    <ConfirmSheet
      title="Delete this text?"
      message="The words you saved from it stay in your wordbook."
      confirmLabel="Delete"
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={deletion.mutate}
      onCancel={onCancel}
    >
      {deletion.error && <ErrorNotice error={deletion.error} />}
    </ConfirmSheet>
  );
}
