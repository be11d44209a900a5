import { useTranslation } from 'react-i18next';
import { useBandStore } from '../../contexts/StoresContext';
import { findMemberName } from '../../domain/band/members';
import { useMembership } from '../../hooks/useMembership';

/** Returns `formatAuthor(authorId)`, which gives a member's name, or `ownName` for the user. */
export function useAuthorFormatter(ownName) {
  const { t } = useTranslation();
  const { userId } = useMembership();
  const members = useBandStore((state) => state.members);
  return function formatAuthor(authorId) {
    if (authorId === userId) return ownName;
    return findMemberName(members, authorId) ?? t('sync.authors.formerMember');
  };
}
