import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';
import { i18n } from '@/shared/i18n';

import { createPreviewDependencies } from './createPreviewDependencies';
import { devOptionsSchema } from '../fakes/applyDevOptions';

// The browser chooses Han glyph variants and line-breaking rules by this attribute.
i18n.on('languageChanged', (language) => (document.documentElement.lang = language));

const options = devOptionsSchema.parse(Object.fromEntries(new URLSearchParams(location.search)));
void createPreviewDependencies(options).then((dependencies) => registerApp(() => dependencies));
