import { LANGUAGES, type Language } from '@afterglow/contract/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionGroup, Sheet, showErrorToast, useSheet } from '#shared/components';
import { changeLanguage, getLanguage } from '#shared/i18n';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('settings');
  const sheet = useSheet();

  function selectLanguage(language: Language): void {
    sheet.close();
    changeLanguage(language).catch(showErrorToast);
  }

  return (
    <>
      <ListRow
        icon="language-outline"
        label={t('language.title')}
        value={t(`language.${getLanguage()}`)}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={t('language.title')}>
        <OptionGroup
          label={t('language.title')}
          options={LANGUAGES.map(value => ({ value, label: t(`language.${value}`) }))}
          value={getLanguage()}
          onChange={selectLanguage}
        />
      </Sheet>
    </>
  );
}
