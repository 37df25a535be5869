import { useTranslation } from 'react-i18next';

import { HintBanner } from './HintBanner';
import { ResultBanner } from './ResultBanner';
import type { Question } from '../../../../lib/questions/questionSchema';
import { WarningBanner } from '../../../ui/WarningBanner';
import { useConstruction } from '../constructionContext';

export function CurrentBanner({ question }: { readonly question: Question | undefined }) {
  const { t } = useTranslation();
  const banner = useConstruction((state) => state.banner);
  const result = useConstruction((state) => state.result);

  if (banner === 'full') return <WarningBanner message={t('construction.full')} />;
  if (banner === 'hint' && question) return <HintBanner question={question} />;
  if (banner === 'result' && question && result) {
    return <ResultBanner question={question} result={result} />;
  }
  return null;
}
