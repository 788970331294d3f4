import { useEffect, useState } from 'react';

/** Modal notes the opener only after a field inside has taken focus, so it is noted here. */
export function useFocusReturn(): void {
  const [opener] = useState(document.activeElement);
  useEffect(
    () => () => {
      setTimeout(() => {
        if (
          opener instanceof HTMLElement &&
          document.activeElement === document.body
        )
          opener.focus();
      });
    },
    [opener],
  );
}
