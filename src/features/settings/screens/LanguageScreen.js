import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ART } from '../../../assets/art';
import {
  Banner,
  ConfirmSheet,
  ListGroup,
  OptionRow,
  ScrollScreen,
} from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { getDeviceLanguage } from '../../../i18n';
import {
  getLanguageName,
  isRtlLanguage,
  LANGUAGES,
} from '../../../i18n/languages';
import { useServices } from '../../../services/ServicesContext';
import { selectLanguage, useLanguageStore } from '../../../store/languageStore';

export function LanguageScreen() {
  const { t, i18n } = useTranslation();
  const { system } = useServices();
  const selectedLanguage = useLanguageStore(state => state.selectedLanguage);
  const [isRestartPromptOpen, setIsRestartPromptOpen] = useState(false);
  // The layout direction is fixed at launch.
  const isRestartNeeded = language => isRtlLanguage(language) !== system.isRtl;
  const restartApp = () => system.restartApp();

  const { run: changeLanguage } = useAction(async code => {
    const language = await selectLanguage(code);
    setIsRestartPromptOpen(isRestartNeeded(language));
  });

  return (
    <ScrollScreen grouped title={t('settings.language.title')}>
      {isRestartNeeded(i18n.language) && (
        <Banner
          tone="warning"
          icon="restart"
          message={t('settings.language.restartMessage')}
          action={{
            label: t('settings.language.restart'),
            onPress: restartApp,
          }}
        />
      )}
      <ListGroup>
        <OptionRow
          title={t('settings.language.device')}
          subtitle={getLanguageName(getDeviceLanguage())}
          selected={selectedLanguage === null}
          onPress={() => changeLanguage(null)}
        />
      </ListGroup>
      <ListGroup footer={t('settings.language.footer')}>
        {LANGUAGES.map(({ code, name }) => (
          <OptionRow
            key={code}
            title={name}
            accessibilityLanguage={code}
            selected={code === selectedLanguage}
            onPress={() => changeLanguage(code)}
          />
        ))}
      </ListGroup>
      <ConfirmSheet
        visible={isRestartPromptOpen}
        onClose={() => setIsRestartPromptOpen(false)}
        art={ART.globe}
        title={t('recovery.restart')}
        message={t('settings.language.restartMessage')}
        confirmLabel={t('settings.language.restart')}
        cancelLabel={t('common.notNow')}
        onConfirm={restartApp}
      />
    </ScrollScreen>
  );
}
