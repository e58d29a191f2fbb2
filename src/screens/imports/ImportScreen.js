import { useTranslation } from 'react-i18next';

import CostScope from '../../components/CostScope';
import ErrorState from '../../components/ErrorState';
import ImportIntro from '../../components/imports/ImportIntro';
import ImportProgress from '../../components/imports/ImportProgress';
import ImportReview from '../../components/imports/ImportReview';
import Screen from '../../components/Screen';
import { useImportUpload } from '../../hooks/imports/useImportUpload';
import { useExport } from '../../hooks/useExport';
import { useSyncStatus } from '../../hooks/useSyncStatus';

export default function ImportScreen({ navigation, route }) {
  const { type } = route.params;
  const { t } = useTranslation();
  const { isOnline } = useSyncStatus();
  const { shareExport, isExporting } = useExport();
  const { upload, chooseFile, retryUpload, clearUpload } =
    useImportUpload(type);

  const screenProps = {
    title: t(`imports.${type}.title`),
    offlineMessage: t('imports.offline'),
  };
  const templateButton = {
    label: t('imports.shareTemplate'),
    isLoading: isExporting,
    disabled: !isOnline,
    onPress: () =>
      shareExport({ type: 'import_template', parameters: { type } }),
  };
  const chooseButton = {
    label: t('imports.chooseFile'),
    disabled: !isOnline,
    onPress: chooseFile,
  };

  if (!upload) {
    return (
      <Screen
        {...screenProps}
        title={t('imports.title')}
        isScrollable
        footerButtons={[templateButton, chooseButton]}
      >
        <ImportIntro
          type={type}
          onTypeChange={newType => navigation.setParams({ type: newType })}
        />
      </Screen>
    );
  }

  const { file, progress, job, fileError, requestError } = upload;
  if (progress) {
    const cancelButton = {
      label: t('common.cancel'),
      variant: 'secondary',
      onPress: clearUpload,
    };
    return (
      <Screen {...screenProps} isScrollable footerButtons={[cancelButton]}>
        <ImportProgress fileName={file.name} {...progress} />
      </Screen>
    );
  }

  if (job) {
    return (
      <CostScope isCost={job.type === 'suppliers'}>
        <ImportReview
          checkedJob={job}
          fileName={file.name}
          onChooseFile={chooseFile}
          onRestart={clearUpload}
        />
      </CostScope>
    );
  }

  const chooseAgainButton = {
    ...chooseButton,
    label: t('imports.chooseAnotherFile'),
  };
  return (
    <Screen {...screenProps} subtitle={file.name}>
      {fileError ? (
        <ErrorState
          icon="file-alert-outline"
          title={t('imports.fileErrorTitle')}
          message={fileError}
          action={chooseAgainButton}
          link={templateButton}
        />
      ) : (
        <ErrorState
          title={t('imports.requestErrorTitle')}
          message={requestError}
          onRetry={retryUpload}
          link={chooseAgainButton}
        />
      )}
    </Screen>
  );
}
