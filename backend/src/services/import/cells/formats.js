import {BadValue, quoted} from '../refusals.js';

// A cell's readings are {value} when it has one meaning, and otherwise
// {byChoice}: its meaning under each date order or decimal mark that it fits.
function provenChoice(readings) {
  const fitting = Object.keys(readings?.byChoice ?? {});
  return fitting.length === 1 ? fitting[0] : undefined;
}

// Thrown at a cell that reads both ways, while nothing has settled which.
export class Unsettled {
  constructor(format, text) {
    this.format = format;
    this.text = text;
  }
}

// A file has one date order and one decimal mark: the one given, or else the
// one that its first telling cell proves. `wording` puts each choice in words.
export function createFormat(name, wording, given) {
  const format = {
    name,
    choice: given,
    reason: 'as you chose',
    settle(choice, reason) {
      Object.assign(format, {choice, reason});
    },
    learnFrom(readings, text) {
      const choice = provenChoice(readings);
      if (choice) {
        format.settle(choice, `as ${quoted(text)} does`);
      }
    },
    valueOf(readings, text) {
      if (!readings.byChoice) {
        return readings.value;
      }
      if (!format.choice) {
        format.learnFrom(readings, text);
      }
      if (!format.choice) {
        throw new Unsettled(format, text);
      }
      if (!(format.choice in readings.byChoice)) {
        throw new BadValue(
          `does not have ${wording[format.choice]}, ${format.reason}`,
        );
      }
      return readings.byChoice[format.choice];
    },
  };
  return format;
}
