import { formatLastEdited } from "./format-last-edited"

test.each([
  ["2026-03-10T15:05:00", "Just now"],
  ["2026-03-10T14:59:30", "Just now"],
  ["2026-03-10T14:58:00", "2 min ago"],
  ["2026-03-10T09:30:00", "5 h ago"],
  ["2026-03-09T23:00:00", "Yesterday"],
  ["2026-01-04T12:00:00", "4 Jan"],
  ["2025-12-31T12:00:00", "31 Dec 2025"],
])("an edit at %s reads %j at 15:00 on 10 March 2026", (updatedAt, expected) => {
  expect(formatLastEdited(updatedAt, "2026-03-10T15:00:00")).toBe(expected)
})
