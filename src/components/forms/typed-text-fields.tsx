/** Text fields with the keyboard and autofill settings of one kind of value. */

import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { t } from '@/translations';

import { TextField, type TextFieldProps } from './text-field';

/** The user's own name, which the phone can fill in. */
export function OwnNameField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values>, 'label'>,
) {
  return <TextField label={t('auth.name')} autoComplete="name" autoCapitalize="words" {...props} />;
}

export function EmailField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function MoneyField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  return (
    <TextField inputMode="decimal" leading={<Text className="text-muted">$</Text>} {...props} />
  );
}

export function PasswordField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'forms.hideCharacters' : 'forms.showCharacters')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
