import {
  useMutation,
  useQuery,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  AuthenticationPrompt,
  AuthenticationResult,
} from '../platform/security';
import type { ServiceContext } from '../services/types';
import { usePlatform, useServiceContext } from './useServiceContext';

/** Checks again on each return, since enrolment happens outside the app. */
export function useHasEnrolledBiometrics(): boolean {
  const { authenticator, lifecycle } = usePlatform();
  const { data, refetch } = useQuery({
    queryKey: ['hasEnrolledBiometrics'],
    queryFn: () => authenticator.hasEnrolledBiometrics(),
    staleTime: 0,
  });
  useEffect(() => lifecycle.addListener(() => refetch()), [lifecycle, refetch]);
  return data ?? false;
}

/** Runs `authenticate` with the localized text of the system prompt. */
export function useAuthentication(
  authenticate: (
    context: ServiceContext,
    prompt: AuthenticationPrompt,
  ) => Promise<AuthenticationResult>,
): UseMutationResult<AuthenticationResult, Error, void> {
  const { t } = useTranslation();
  const context = useServiceContext();
  return useMutation({
    mutationFn: () =>
      authenticate(context, {
        title: t('lock.systemPrompt'),
        cancel: t('common.cancel'),
      }),
  });
}
