import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '@/Components/Kit';
import { deleteAllData } from '@/stores/deleteAllData';

export default function DeleteAllData() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  function confirm() {
    setAsking(false);
    deleteAllData();
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('settings.deleteAll.label')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        title={t('settings.deleteAll.title')}
        message={t('settings.deleteAll.message')}
        confirm={{ variant: 'danger', label: t('settings.deleteAll.confirm'), onPress: confirm }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
