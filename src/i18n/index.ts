export * from './format';
export { i18n } from './i18n';
export { applyLocale, getRegionalFormat } from './regionalFormat';
