import { extractor } from '@lingui/cli/api';
import { formatter } from '@lingui/format-po';
import { LANGUAGES } from '@muster/domain/words';

// The server runs untranspiled, so there are no macros. These calls, and joi's labels, take an id.
const MESSAGE_CALL = /(?<![\w.])(?:t|msg)\((?=\s*')|(?<=\.)label\((?=\s*')/g;

export default {
  locales: Object.keys(LANGUAGES).filter((language) => language !== 'en'),
  catalogs: [
    {
      path: '<rootDir>/functions/domain/locales/{locale}',
      include: ['<rootDir>/src', '<rootDir>/functions', '<rootDir>/app.config.js'],
      exclude: ['**/node_modules/**'],
    },
  ],
  format: formatter({ lineNumbers: false, explicitIdAsDefault: true }),
  orderBy: 'messageId',
  extractors: [
    {
      match: extractor.match,
      extract: (file, code, ...rest) =>
        extractor.extract(file, code.replace(MESSAGE_CALL, 'i18n._('), ...rest),
    },
  ],
};
