// The bookings that match a filter. reportDocument.js builds `data`.

#import "common.typ": *
#show: branded-document.with(subtitle: "Bookings report", title: data.period, is-landscape: true)

#let cell-inset = (x: 4pt, y: 6pt)
#let min-amount-width = 46pt
#let highlighted-cell = table.cell.with(fill: colors.brand-tint)

// An `auto` track would lay out each of its cells twice, so the track sizes are calculated: no
// amount is wider than its column's total, and only names wrap.
#let calculate-amount-width(total) = {
  calc.max(min-amount-width, measure(semibold(total)).width) + 2 * cell-inset.x
}
#let calculate-row-height(row, name-width) = {
  let heights = row.names.map(name => measure(name, width: name-width - 2 * cell-inset.x).height)
  calc.max(..heights) + 2 * cell-inset.y
}

#let booking-table = layout(region => {
  let (reference-width, date-width, status-width) = (82pt, 56pt, 50pt)
  let amount-widths = data.totals.map(calculate-amount-width)
  let name-count = data.nameLabels.len()
  let fixed-width = reference-width + date-width + status-width + amount-widths.sum()
  let name-width = (region.width - fixed-width) / name-count
  let text-widths = (reference-width, ..(name-width,) * name-count, date-width, status-width)
  let labels = (
    "Reference", ..data.nameLabels, "Check-in", "Status",
    "Room", "Add-ons", "Grand total", "Refund", "Net charged",
  )

  table(
    columns: text-widths + amount-widths,
    rows: (auto, ..data.rows.map(row => calculate-row-height(row, name-width)), auto),
    align: (left,) * text-widths.len() + (right,) * amount-widths.len(),
    inset: cell-inset,
    stroke: (x: none, y: divider-stroke),
    table.header(..labels.map(label => highlighted-cell(semibold(fill: colors.brand, label)))),
    ..for row in data.rows {
      let status = text(fill: status-tones.at(row.status).foreground, row.statusLabel)
      (row.reference, ..row.names, row.checkIn, status, ..row.amounts)
    },
    table.footer(
      repeat: false,
      highlighted-cell(colspan: text-widths.len(), semibold[Total of #data.bookingCount]),
      ..data.totals.map(total => highlighted-cell(semibold(total))),
    ),
  )
})

#let (_, _, grand-total, refund-total, charged-total) = data.totals
#panel(grid(
  columns: (1fr, auto, auto, auto),
  column-gutter: 36pt,
  align: (left, right, right, right),
  labeled-value(data.filters.map(box).join[ · ], data.bookingCount),
  labeled-value([Grand total], tabular(grand-total)),
  labeled-value([Refunds], tabular(refund-total)),
  labeled-value([Net charged], money(charged-total, size: 11pt)),
))

#if data.rows.len() == 0 {
  align(center + horizon)[
    #text(size: 15pt, weight: "bold")[No bookings match this report]

    #text(fill: colors.text-muted)[Choose other dates or filters, then export it again.]
  ]
} else {
  tabular(size: 7.5pt, booking-table)
  caption[
    Amounts in #data.currency. Net charged is what was debited from the wallet, less refunds.
    #if data.unchargedAmount != none [
      The grand total includes #data.unchargedAmount that was never charged, for bookings that are
      pending or were cancelled while pending.
    ]
  ]
}
