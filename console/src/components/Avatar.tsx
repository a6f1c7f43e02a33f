import { useState, type ReactElement } from 'react';
import { getIdentityGradient } from '../../../src/shared/theme';
import { getInitials } from '../../../src/shared/components/content/initials';

interface AvatarProps {
  user: { id: string; displayName: string; avatarUrl?: string | null };
  size?: number;
}

export function Avatar({ user, size = 28 }: AvatarProps): ReactElement {
  // The server refuses the picture of a suspended or deleted account.
  const [failedUrl, setFailedUrl] = useState<string | null>();
  const backgroundImage = `linear-gradient(135deg, ${getIdentityGradient(user.id).join(', ')})`;
  return (
    <span
      aria-hidden
      className="grid shrink-0 place-items-center overflow-hidden rounded-full font-display font-bold leading-none text-on-accent"
      style={{ width: size, height: size, fontSize: size * 0.38, backgroundImage }}
    >
      {user.avatarUrl && user.avatarUrl !== failedUrl ? (
        <img
          src={user.avatarUrl}
          alt=""
          className="aspect-square w-full object-cover"
          onError={() => setFailedUrl(user.avatarUrl)}
        />
      ) : (
        getInitials(user.displayName)
      )}
    </span>
  );
}
