import type { Locale } from '@/domain/locale';
import { getFormatter, type Formatter } from '@/i18n/formatter';
import { pdfMessages } from '@/i18n/messages/pdf';
import { termMessages } from '@/i18n/messages/terms';

import type { ImageSources } from './html';

/** The words, formats and images that the sections of a template share. */
export interface RenderContext extends Formatter {
  locale: Locale;
  terms: typeof termMessages.en;
  messages: typeof pdfMessages.en;
  images: ImageSources;
}

export function createRenderContext(locale: Locale, images: ImageSources = new Map()): RenderContext {
  const { language } = locale;
  return {
    ...getFormatter(locale),
    locale,
    terms: termMessages[language],
    messages: pdfMessages[language],
    images,
  };
}
