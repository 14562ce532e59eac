import { parseTemplate } from "@/features/Templates/domain/parseTemplate";
import { renderTemplate } from "@/features/Templates/domain/renderTemplate";

import { buildTemplate } from "../buildTemplate";
import { convertStrftime } from "./strftime";

const CONTEXT = {
  timestamp: new Date(2027, 0, 3, 14, 5, 9, 42).getTime(),
  locale: { languageTag: "en-US", uses24HourClock: false },
};

it.each([
  ["%Y %y %m %-m %d %-d", "2027 27 01 1 03 3"],
  ["%a %A %b %B", "Sun Sunday Jan January"],
  ["%G-W%V-%u, day %j, Q%q", "2026-W53-7, day 003, Q1"],
  ["%H %I %-I %M %-M %S%.3f %p %P", "14 02 2 05 5 09.042 PM pm"],
  ["%D %F %v", "01/03/27 2027-01-03 3-Jan-2027"],
  ["%R %T %r", "14:05 14:05:09 02:05:09 PM"],
  ["%Y%m%dT%H%M", "20270103T1405"],
  ["%d o'clock {%y}%n100%%", "03 o'clock {27}\n100%"],
  ["%x", "1/3/27"],
  ["%s", String(Math.floor(CONTEXT.timestamp / 1000))],
])("expands %j to what strftime writes", (format, expected) => {
  const template = buildTemplate(convertStrftime(format, null));
  expect(renderTemplate(parseTemplate(template), CONTEXT).text).toBe(expected);
});
