import type { ArticleSource } from '@offcuff/domain';

/** A feed, page or JSON Lines file, with the values to use where its items state none. */
export interface ImportInput {
  /** An HTTP(S) URL or a file path. */
  location: string;
  source?: ArticleSource;
  publisher?: string;
  license?: string;
}

/** An article as an input describes it, before validation. */
export interface ArticleCandidate {
  title?: string;
  paragraphs: string[];
  source?: ArticleSource;
  author?: string;
  publisher?: string;
  url?: string;
  license?: string;
  /** A date or a timestamp, in ISO 8601 or RFC 822 form. */
  publishedAt?: string;
}

export interface ImportItem {
  /** Identifies the item in the progress output. */
  label: string;
  /** Rejects with an ImportError if the item must be skipped. */
  loadCandidate: () => Promise<ArticleCandidate>;
}
