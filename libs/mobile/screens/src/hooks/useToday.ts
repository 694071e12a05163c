import { useServices } from '@pinfold/services';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';

/** The current date, refreshed at midnight and when the app returns to the foreground. */
export function useToday(): Date {
  const { lifecycle } = useServices();
  const [today, setToday] = useState(() => new Date());

  useEffect(() => {
    const refreshDate = (): void => setToday(new Date());
    const timer = setTimeout(refreshDate, startOfTomorrow().getTime() - today.getTime());
    const unsubscribe = lifecycle.subscribeToForeground(refreshDate);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [lifecycle, today]);

  return today;
}
