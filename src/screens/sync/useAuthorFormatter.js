import { useTranslation } from 'react-i18next';
import { useBandStore } from '../../contexts/StoresContext';
import { useMembership } from '../../hooks/useMembership';

/** Returns `formatAuthor(authorId)`, which gives a member's name, or `ownName` for the user. */
export function useAuthorFormatter(ownName) {
  const { t } = useTranslation();
  const { userId } = useMembership();
  const members = useBandStore((state) => state.members);
  return function formatAuthor(authorId) {
    if (authorId === userId) return ownName;
    const author = members.find((member) => member.userId === authorId);
    return author?.displayName ?? t('sync.authors.formerMember');
  };
}
