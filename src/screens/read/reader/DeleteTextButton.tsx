import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { deletePastedText } from '@/api/reading';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { ErrorNotice } from '@/components/Notice';
import { Presence } from '@/components/Presence';
import { useToast } from '@/hooks/useToast';
import { useUserScope } from '@/hooks/useUserScope';

import { evictArticle } from './evictArticle';

export function DeleteTextButton({ articleId }: { articleId: string }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        variant="plain"
        icon="trash-outline"
        label="Delete text"
        onPress={() => setIsConfirming(true)}
      />
      <Presence>
        {isConfirming && (
          <DeleteTextSheet articleId={articleId} onCancel={() => setIsConfirming(false)} />
        )}
      </Presence>
    </>
  );
}

interface DeleteTextSheetProps {
  articleId: string;
  onCancel(): void;
}

function DeleteTextSheet({ articleId, onCancel }: DeleteTextSheetProps): ReactElement {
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
