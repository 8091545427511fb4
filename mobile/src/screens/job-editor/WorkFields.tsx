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

import { suggestJobText, type JobFormValues } from './job-form';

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

  /** Also updates the title and description, unless the user has written their own. */
  function changeWork(work: Pick<JobFormValues, 'category' | 'skills'>): void {
    const options = { shouldDirty: true, shouldValidate: true };
    const previousSuggestion = suggestJobText(getValues());
    setValue('category', work.category, options);
    setValue('skills', work.skills, options);
    for (const name of ['title', 'description'] as const) {
      if (['', previousSuggestion[name]].includes(getValues(name)))
        setValue(name, suggestJobText(work)[name], options);
    }
  }

  function changeCategory(newCategory: Category): void {
    changeWork({
      category: newCategory,
      skills: filterSkillsByCategory(getValues('skills'), newCategory),
    });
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
            onChange={(skills) => changeWork({ category, skills })}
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
