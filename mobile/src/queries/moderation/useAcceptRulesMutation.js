import { useCommandMutation } from '../core/useCommandMutation.js';

export const useAcceptRulesMutation = () => useCommandMutation('acceptCommunityRules');
