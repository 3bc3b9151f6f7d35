import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { LOCKOUT_SECONDS } from '../services/lock/constants';
import {
  disableLock,
  setPasscode,
  verifyPasscode,
  type VerificationResult,
} from '../services/lock/passcode';
import { loadPasscodeHash } from '../services/lock/passcodeHash';
import { useAppDispatch } from '../store/hooks';
import { setLockoutSeconds } from '../store/slices/lockSlice';
import { usePlatform, useServiceContext } from './useServiceContext';

const HASH_QUERY_KEY = ['hasPasscodeHash'];

/** Reads the keychain on mount. Returns undefined until it has answered. */
export function useHasPasscodeHash(): boolean | undefined {
  const { secureStorage } = usePlatform();
  return useQuery({
    queryKey: HASH_QUERY_KEY,
    queryFn: async () => (await loadPasscodeHash(secureStorage)) !== null,
    staleTime: 0,
    gcTime: 0,
  }).data;
}

export function useVerifyPasscode(): UseMutationResult<
  VerificationResult,
  Error,
  string
> {
  const context = useServiceContext();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: passcode => verifyPasscode(context, passcode),
    onSuccess: result => {
      if (result.status === 'lockedOut') {
        dispatch(setLockoutSeconds(LOCKOUT_SECONDS));
      }
    },
    onError: () => queryClient.invalidateQueries({ queryKey: HASH_QUERY_KEY }),
    gcTime: 0,
  });
}

export function useSetPasscode(): UseMutationResult<void, Error, string> {
  const context = useServiceContext();
  return useMutation({
    mutationFn: passcode => setPasscode(context, passcode),
    gcTime: 0,
  });
}

export function useDisableLock(): UseMutationResult<void, Error, void> {
  const context = useServiceContext();
  return useMutation({ mutationFn: () => disableLock(context) });
}
