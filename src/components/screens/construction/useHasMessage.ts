import { useConstruction } from './constructionContext';
import { useToastStore } from '../../../hooks/useStores';

export function useHasMessage(): boolean {
  const hasBanner = useConstruction((state) => state.banner !== null);
  const hasToast = useToastStore((state) => state.toast !== null);
  return hasBanner || hasToast;
}
