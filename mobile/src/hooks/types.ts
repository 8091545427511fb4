import type { UseMutationResult } from '@tanstack/react-query';

export type Mutation<Data, Variables = void> = UseMutationResult<Data, Error, Variables>;
