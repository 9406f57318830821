import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { RegionField } from '@/components/tubs/RegionField';
import { Button, FormTextField, Sheet } from '@/components/ui';
import { profileSchema } from '@/domain/account/profileForm';
import { parseOptionalText } from '@/domain/textFields';
import { useSettings } from '@/hooks/useAccount';
import { useUpdateSettings } from './useUpdateSettings';

interface ProfileSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** The form outlives the sheet, so closing it by accident loses no typed text. */
export function ProfileSheet({ isVisible, onClose }: ProfileSheetProps): ReactElement {
  const { displayName = '', region = '' } = useSettings();
  const saveSettings = useUpdateSettings();
  const { control, handleSubmit, setFocus } = useForm({
    values: { displayName, region },
    resolver: yupResolver(profileSchema),
  });

  const saveProfile = handleSubmit(async (values) => {
    onClose();
    await saveSettings({
      displayName: parseOptionalText(values.displayName),
      region: parseOptionalText(values.region),
    });
  });

  return (
    <Sheet title="Your details" isVisible={isVisible} onClose={onClose}>
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        placeholder="Optional"
        surface="raised"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('region')}
      />
      <RegionField control={control} name="region" surface="raised" onSubmitEditing={saveProfile} />
      <Button label="Save details" onPress={saveProfile} />
    </Sheet>
  );
}
