import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Category } from '@/api/schema';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { MultipleChoiceField } from '@/components/ui/ChoiceFields';
import { FormField, type InputProps } from '@/components/ui/FormField';
import { Stack } from '@/components/ui/Layout';
import { TextField } from '@/components/ui/TextField';
import { formatSkill, SKILL_CODES } from '@/lib/categories';
import { createTextSchema } from '@/lib/field-schemas';
import { LIMITS } from '@/lib/limits';

interface SkillsFieldProps extends InputProps<string[]> {
  label: string;
  /** The categories whose skills are offered as chips. */
  categories: Category[];
}

const customSkillSchema = z.object({ skill: createTextSchema(LIMITS.skillLength) });

export function SkillsField({ categories, ...field }: SkillsFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const form = useForm({ resolver: zodResolver(customSkillSchema), defaultValues: { skill: '' } });
  const skills = new Set([
    ...categories.flatMap((category) => SKILL_CODES[category]),
    ...field.value,
  ]);

  const addSkill = form.handleSubmit(({ skill }) => {
    field.onChange([...new Set([...field.value, skill])]);
    form.reset();
    setIsSheetVisible(false);
  });

  if (skills.size === 0) return null;
  return (
    <Stack gap="xs">
      <MultipleChoiceField
        {...field}
        options={[...skills].map((skill) => ({ value: skill, label: formatSkill(skill) }))}
      />
      <Button
        variant="ghost"
        icon="plus"
        label={t('skillsField.addOther')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('skillsField.addOther')}
        onClose={() => setIsSheetVisible(false)}
        footer={<Button label={t('common.add')} onPress={addSkill} />}
      >
        <FormField control={form.control} name="skill">
          {(input) => <TextField {...input} autoFocus label={t('skillsField.name')} />}
        </FormField>
      </BottomSheet>
    </Stack>
  );
}
