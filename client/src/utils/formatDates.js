const DAY = {day: 'numeric', month: 'short', year: 'numeric'};

const MOMENT = {...DAY, hour: 'numeric', minute: '2-digit'};

// An older phone may not know the company's zone. It then shows UTC, and says so.
function momentFormat(timeZone, locale) {
  const inZone = (zone, suffix) => {
    const format = new Intl.DateTimeFormat(locale, {...MOMENT, timeZone: zone});
    return timestamp => format.format(new Date(timestamp)) + suffix;
  };
  try {
    return inZone(timeZone, '');
  } catch {
    return inZone('UTC', ' UTC');
  }
}

export function dateFormats(timeZone, locale) {
  // A calendar day is read and written in UTC, so no zone can move it.
  const calendarFormat = options => {
    const format = new Intl.DateTimeFormat(locale, {
      ...options,
      timeZone: 'UTC',
    });
    return day => format.format(new Date(`${day}T00:00:00Z`));
  };
  const monthFormat = options => {
    const format = calendarFormat(options);
    return month => format(`${month}-01`);
  };
  const day = calendarFormat(DAY);
  const dayInYear = calendarFormat({day: 'numeric', month: 'short'});

  return {
    day,
    dayInYear,
    weekday: calendarFormat({weekday: 'short'}),
    month: monthFormat({month: 'short', year: 'numeric'}),
    monthName: monthFormat({month: 'short'}),
    dateTime: momentFormat(timeZone, locale),
    period({from, to}) {
      if (from === to) {
        return day(from);
      }
      const sameYear = from.slice(0, 4) === to.slice(0, 4);
      return `${(sameYear ? dayInYear : day)(from)} – ${day(to)}`;
    },
  };
}
