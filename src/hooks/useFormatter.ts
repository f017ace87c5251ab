import { createContext, useContext } from 'react';
import { createFormatter, type Formatter } from '../../libs/localization';

export const FormatterContext = createContext(createFormatter('en', true));

/** Returns `t`, the language, and date and time formats that follow the device's clock setting. */
export function useFormatter(): Formatter {
  return useContext(FormatterContext);
}
