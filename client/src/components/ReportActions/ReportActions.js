export function ReportActions() {
  return null;
}
