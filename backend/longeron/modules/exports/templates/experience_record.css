/* pagination.py repeats the heights and column widths below. */
@page { size: letter; margin: 0.5in; }
* { box-sizing: border-box; margin: 0; }
body {
  color: #0f1b2d;
  font: 11px/14px Helvetica, Arial, Roboto, sans-serif;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
.page + .page { page-break-before: always; }

header { display: flex; justify-content: space-between; gap: 24px; height: 26px; white-space: nowrap; }
header b { overflow: hidden; text-overflow: ellipsis; }
header span { color: #51607a; font-size: 10px; }
h1 { font-size: 25px; line-height: 30px; letter-spacing: -0.3px; }
h2 { margin-top: 16px; font-size: 16px; line-height: 22px; }
h3 { font-size: 14px; line-height: 18px; }
dt, th { color: #51607a; font-size: 8.5px; font-weight: bold; letter-spacing: 0.5px; text-transform: uppercase; }
dd { font-weight: bold; }

.totals { display: flex; white-space: nowrap; }
.totals div { flex: 1; }
.signature-lines { display: flex; gap: 16px; margin-top: 36px; }
.signature-lines span { flex: 1; border-top: 1px solid #0f1b2d; color: #51607a; font-size: 9px; }
.signature-lines .wide { flex: 2; }

.summary { padding: 14px 0; border-top: 4px solid #0e2140; }
.facts { display: flex; gap: 28px; margin: 12px 0; }
.facts dd { font-size: 13px; line-height: 18px; }
.facts .mechanic { flex: 1; }
.facts dd:empty { height: 18px; border-bottom: 1px solid #0f1b2d; }
.summary .totals { margin-bottom: 12px; border: 1px solid #0e2140; }
.summary .totals div { padding: 8px 12px; }
.summary .totals div + div { border-left: 1px solid #c5cedb; }
.summary .totals dd { font-size: 21px; line-height: 26px; }
.summary .sum { background: #e9edf3; }
.notice { margin-top: 6px; color: #51607a; font-size: 8.5px; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { page-break-inside: avoid; }
th, td { padding: 4px; text-align: left; vertical-align: top; }
th { border-top: 1px solid #0e2140; border-bottom: 1px solid #0e2140; background: #e9edf3; color: #0e2140; }
tr + tr td { border-top: 1px solid #dce2ea; }
.date { width: 82px; white-space: nowrap; }
.category { width: 72px; }
.aircraft { width: 126px; }
.supervisor { width: 96px; }
.hours { width: 44px; font-weight: bold; text-align: right; white-space: nowrap; }
.notes { color: #51607a; font-style: italic; white-space: pre-line; }
.page-totals { display: flex; justify-content: flex-end; gap: 24px; padding: 6px 4px; border-top: 1px solid #0e2140; }
.page-totals div { display: flex; align-items: baseline; gap: 8px; }

.verification { margin-top: 10px; padding: 12px; border: 1px solid #c5cedb; page-break-inside: avoid; }
.verification-header { display: flex; justify-content: space-between; gap: 16px; }
.verification-header p { color: #51607a; }
.verification .totals { flex: 0 0 320px; text-align: right; }
.verification dd { font-size: 13px; font-weight: normal; line-height: 18px; }
.verification .sum dd { font-weight: bold; }
.statement { margin-top: 10px; }
