// The page layout and components of every document. The colors match the app's theme.

#let data = json(bytes(sys.inputs.data))

#let colors = (
  brand: rgb("#127536"),
  brand-tint: rgb("#E7F6EB"),
  text: rgb("#17211C"),
  text-muted: rgb("#5C6B63"),
  background: rgb("#F5F7F6"),
  divider: rgb("#E3E8E5"),
  rating: rgb("#E3A008"),
)
#let brand-gradient = gradient.linear(rgb("#0A5C2B"), rgb("#14803A"), space: rgb)
#let status-tones = (
  pending: (foreground: rgb("#8A5300"), background: rgb("#FFF3DC")),
  confirmed: (foreground: colors.brand, background: colors.brand-tint),
  cancelled: (foreground: rgb("#B42318"), background: rgb("#FDECEA")),
  completed: (foreground: rgb("#1F5AA6"), background: rgb("#E8F0FB")),
)
#let divider-stroke = 0.6pt + colors.divider

#let caption = text.with(size: 8pt, fill: colors.text-muted)
#let semibold = text.with(weight: "semibold")
#let tabular = text.with(number-width: "tabular")
#let panel = block.with(width: 100%, inset: 12pt, radius: 8pt, fill: colors.background, breakable: false)
#let labeled-value(label, value) = stack(spacing: 7pt, caption(label), semibold(size: 11pt, value))

#let money(amount, size: 16pt) = text(fill: colors.brand, {
  semibold(size: 8pt, data.currency + sym.space.nobreak)
  tabular(size: size, weight: "bold", amount)
})

#let banner(subtitle, title) = block(width: 100%, radius: 12pt, fill: brand-gradient, clip: true, {
  set text(fill: white)
  place(bottom + right, image("arches.svg", height: 72pt))
  pad(x: 18pt, y: 16pt, grid(
    columns: (auto, auto, 1fr),
    column-gutter: 10pt,
    align: (horizon, horizon, horizon + right),
    box(fill: white, radius: 50%, inset: 7pt, image("logo.svg", width: 26pt)),
    text(size: 20pt, weight: "bold")[Wakala],
    stack(spacing: 8pt, text(size: 9pt, subtitle), text(size: 15pt, weight: "bold", title)),
  ))
})

#let page-footer(title) = context caption[
  Wakala · #title · Exported #data.exportTime
  #h(1fr)
  Page #counter(page).display() of #counter(page).final().first() \
  This document is not a tax invoice.
]

#let branded-document(subtitle: none, title: none, is-landscape: false, body) = {
  set document(title: subtitle + " · " + title, author: "Wakala")
  set text(font: data.fontFamilies, size: 9.5pt, fill: colors.text)
  set page(
    paper: "a4",
    flipped: is-landscape,
    margin: (x: 36pt, top: 32pt, bottom: 60pt),
    footer: page-footer(title),
  )
  set block(spacing: 14pt)
  show heading: set text(size: 11.5pt, weight: "semibold")
  show heading: set block(above: 22pt, below: 10pt)

  banner(subtitle, title)
  body
}
