import { zodResolver } from '@hookform/resolvers/zod';
import { countWords, READING_LIMITS } from '@offcuff/domain';
import { useMutation } from '@tanstack/react-query';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { ARTICLE_LIST_QUERY_KEY, savePastedText } from '@/api/reading';
import { useServices } from '@/hooks/useServices';
import { useErrorToast, useToast } from '@/hooks/useToast';
import { useUserScope } from '@/hooks/useUserScope';
import { formatCount } from '@/wording/formatCount';

const { maxPastedWordCount, maxPastedTextLength } = READING_LIMITS;

const pasteSchema = z.object({
  title: z.string(),
  body: z.string().superRefine((body, context) => {
    const message = findBodyProblem(body);
    if (message) {
      context.addIssue(message);
    }
  }),
});
type PasteValues = z.output<typeof pasteSchema>;

interface PasteForm {
  control: Control<PasteValues>;
  wordCount: number;
  /** Adds to the text, so that a PDF can be copied a page at a time. */
  pasteCopiedText(): void;
  submitForm(): void;
  isSubmitting: boolean;
  submitError: Error | null;
}

export function usePasteForm(onSaved: (articleId: string) => void): PasteForm {
  const { api, queryClient, articleCache } = useUserScope();
  const { sharing } = useServices();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const { control, getValues, setValue, handleSubmit } = useForm({
    resolver: zodResolver(pasteSchema),
    defaultValues: { title: '', body: '' },
    mode: 'onChange',
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: PasteValues) => savePastedText(api, values),
    async onSuccess({ id }) {
      void queryClient.invalidateQueries({ queryKey: ARTICLE_LIST_QUERY_KEY });
      // A text that was pasted before keeps its id, and its offline copy has the old title.
      await articleCache.removeArticle(id);
    },
  });

  function appendText(text: string): void {
    if (text.trim() === '') {
      showToast({ message: 'Nothing to paste. Copy some text first.' });
      return;
    }
    const body = `${getValues('body').trimEnd()}\n${text}`.trimStart();
    setValue('body', body, { shouldValidate: true });
  }

  return {
    control,
    wordCount: countWords(useWatch({ control, name: 'body' })),
    pasteCopiedText: () => void sharing.readCopiedText().then(appendText, showErrorToast),
    submitForm: () =>
      void handleSubmit((values) => mutate(values, { onSuccess: ({ id }) => onSaved(id) }))(),
    isSubmitting: isPending,
    submitError: error,
  };
}

function findBodyProblem(body: string): string | undefined {
  const wordCount = countWords(body);
  if (wordCount === 0) {
    return 'Paste the text that you want to read.';
  }
  if (wordCount > maxPastedWordCount) {
    return `That’s ${formatCount(wordCount - maxPastedWordCount, 'word')} too many. Try it in two parts.`;
  }
  return body.length > maxPastedTextLength ? 'That’s too long. Try it in two parts.' : undefined;
}
