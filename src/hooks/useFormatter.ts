import { FormatterContext, type Formatter } from '../locales/localization';
import { useRequiredContext } from './useRequiredContext';

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
