import { useEffect } from 'react';
import { useNavigate } from 'react-router';
import { queryClient } from '../../api/queries';
import { useSession } from '../../api/session';

/** A route and not a button, so that a form with unpublished text can ask before it is left. */
export function SignOut(): null {
  const navigate = useNavigate();
  const [, setSession] = useSession();
  useEffect(() => {
    void navigate('/notices', { replace: true });
    setSession(null);
    queryClient.clear();
  }, [navigate, setSession]);
  return null;
}
