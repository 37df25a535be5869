import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SettingsGroup } from './SettingsGroup';
import { colors, sizes, spacing } from '../../../constants/theme';
import { useAppStores, useDiagramStore, useToastStore } from '../../../hooks/useStores';
import { questionIds } from '../../../lib/questions/questionBank';
import { AppText } from '../../ui/AppText';
import { ConfirmForm } from '../../ui/ConfirmForm';
import { Dialog } from '../../ui/Dialog';
import { MenuRow } from '../../ui/MenuRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { StackScreen } from '../common/StackScreen';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { settings, updateSettings } = useStore(useAppStores().settingsStore);
  const removeDiagrams = useDiagramStore((state) => state.removeDiagrams);
  const showToast = useToastStore((state) => state.showToast);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const closeDialog = () => setIsConfirmingReset(false);

  function resetTips() {
    updateSettings({ completedTipIds: [] });
    showToast('tipsReset');
  }

  function resetQuestions() {
    removeDiagrams(questionIds);
    showToast('questionsReset');
  }

  return (
    <StackScreen title={t('settings.title')}>
      <ScrollView contentContainerStyle={styles.content}>
        <SettingsGroup title={t('settings.classroom')}>
          <SwitchRow
            icon="easel-outline"
            label={t('settings.projector')}
            detail={t('settings.projectorDetail')}
            isOn={settings.isProjectorMode}
            onChange={(isProjectorMode) => updateSettings({ isProjectorMode })}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.drawing')}>
          <SwitchRow
            icon="hand-left-outline"
            label={t('settings.leftHanded')}
            detail={t('settings.leftHandedDetail')}
            isOn={settings.isLeftHanded}
            onChange={(isLeftHanded) => updateSettings({ isLeftHanded })}
          />
          <SwitchRow
            icon="pulse-outline"
            label={t('settings.haptics')}
            detail={t('settings.hapticsDetail')}
            isOn={settings.isHapticsEnabled}
            onChange={(isHapticsEnabled) => updateSettings({ isHapticsEnabled })}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.startAgain')}>
          <MenuRow
            icon="chatbox-ellipses-outline"
            label={t('settings.showTips')}
            onPress={resetTips}
          />
          <MenuRow
            icon="refresh-outline"
            label={t('settings.resetQuestions')}
            isDestructive
            onPress={() => setIsConfirmingReset(true)}
          />
        </SettingsGroup>
        <View>
          <AppText size="caption" weight="medium" color={colors.textSecondary} isCentered>
            {t('settings.version', { version: Constants.expoConfig?.version })}
          </AppText>
          <AppText size="caption" color={colors.textSecondary} isCentered>
            {t('settings.privacy')}
          </AppText>
        </View>
      </ScrollView>
      {isConfirmingReset && (
        <Dialog title={t('settings.resetTitle')} onClose={closeDialog}>
          <ConfirmForm
            message={t('settings.resetMessage')}
            confirmLabel={t('settings.resetConfirm')}
            onConfirm={resetQuestions}
            onClose={closeDialog}
          />
        </Dialog>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.maxListWidth,
    alignSelf: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
});
