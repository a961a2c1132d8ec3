import { hashKey, useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { NETWORK_ERROR_CODE } from '../../api/ApiError.js';
import { createId } from './createId.js';

/**
 * Returns a function that runs a command that needs a connection. After a lost reply, the same params are sent
 * under the same `commandId`, so that a retry has no second effect.
 */
export function useCommandRunner(commandName) {
  const { api } = useAdapters();
  const unansweredRef = useRef(null);

  return async function runCommand(params) {
    const paramsHash = hashKey([params]);
    const commandId = unansweredRef.current?.paramsHash === paramsHash ? unansweredRef.current.commandId : createId();
    unansweredRef.current = null;
    try {
      return await api.runCommand({ commandId, commandName, params });
    } catch (error) {
      if (error.code === NETWORK_ERROR_CODE) unansweredRef.current = { paramsHash, commandId };
      throw error;
    }
  };
}

export function useCommandMutation(commandName, options) {
  return useMutation({ mutationFn: useCommandRunner(commandName), ...options });
}
