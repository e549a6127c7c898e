export * from './format';
export * from './formatAnswers';
export * from './formatUrgeLabel';
export { i18n } from './i18n';
export { applyLocale, getRegionalFormat } from './regionalFormat';
