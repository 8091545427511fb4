import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Category, JobUpdateRequest } from '@/api/schema';
import { getCategoryOptions } from '@/components/category-icons';
import { SkillsField } from '@/components/fields/SkillsField';
import { SingleChoiceField } from '@/components/ui/ChoiceFields';
import { FormField } from '@/components/ui/FormField';
import { TextField } from '@/components/ui/TextField';
import { filterSkillsByCategory, getUsualPayPeriod } from '@/lib/categories';

import type { JobFormValues } from './job-form';

interface WorkFieldsProps {
  form: UseFormReturn<JobFormValues, unknown, JobUpdateRequest>;
  isCategoryLocked: boolean;
}

/** The fields that describe the work: category, skills, title and description. */
export function WorkFields({ form, isCategoryLocked }: WorkFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const category: Category | undefined = useWatch({ control, name: 'category' });
  const categoryOptions = getCategoryOptions().filter(
    ({ value }) => !isCategoryLocked || value === category,
  );

  function changeCategory(newCategory: Category): void {
    setValue('category', newCategory, { shouldDirty: true, shouldValidate: true });
    setValue('skills', filterSkillsByCategory(getValues('skills'), newCategory));
    // Once an amount is typed, another pay period would change its meaning.
    if (!getValues('budgetMin') && !getValues('budgetMax'))
      setValue('payPeriod', getUsualPayPeriod(newCategory));
  }

  return (
    <>
      <FormField control={control} name="category">
        {(input) => (
          <SingleChoiceField
            {...input}
            onChange={changeCategory}
            label={t('jobEditor.category')}
            hint={isCategoryLocked ? t('errors.job_category_locked') : undefined}
            options={categoryOptions}
          />
        )}
      </FormField>
      <FormField control={control} name="skills">
        {(input) => (
          <SkillsField
            {...input}
            label={t('jobEditor.skills')}
            categories={category ? [category] : []}
          />
        )}
      </FormField>
      <FormField control={control} name="title">
        {(input) => (
          <TextField
            {...input}
            label={t('jobEditor.title')}
            placeholder={t('jobEditor.titlePlaceholder')}
          />
        )}
      </FormField>
      <FormField control={control} name="description">
        {(input) => (
          <TextField
            {...input}
            multiline
            label={t('jobEditor.description')}
            placeholder={t('jobEditor.descriptionPlaceholder')}
          />
        )}
      </FormField>
    </>
  );
}
