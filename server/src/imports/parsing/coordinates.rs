use super::text::is_digits;

/// Parses decimal degrees with a point or a comma, or degrees, minutes and seconds. The sign may be
/// a hemisphere letter.
pub fn parse_degrees(text: &str) -> Option<f64> {
    let text = text.trim().replace(',', ".").replace('−', "-").to_ascii_uppercase();
    if let Ok(degrees) = text.parse::<f64>() {
        return degrees.is_finite().then_some(degrees);
    }

    let hemispheres = ['N', 'S', 'E', 'W'];
    let magnitude = text.strip_prefix(hemispheres).or_else(|| text.strip_suffix(hemispheres));
    let magnitude = magnitude.or_else(|| text.strip_prefix('-')).unwrap_or(&text);
    let parts: Vec<f64> = magnitude
        .split(['°', 'º', '\'', '′', '"', '″'])
        .map(str::trim)
        .filter(|part| !part.is_empty())
        .map(|part| part.parse().ok().filter(|_| is_digits(&part.replace('.', ""))))
        .collect::<Option<_>>()?;
    let degrees = match parts[..] {
        [degrees] => degrees,
        [degrees, minutes @ ..60.0] => degrees + minutes / 60.0,
        [degrees, minutes @ ..60.0, seconds @ ..60.0] => {
            degrees + minutes / 60.0 + seconds / 3600.0
        }
        _ => return None,
    };
    Some(if text.contains(['S', 'W', '-']) { -degrees } else { degrees })
}

/// Parses `(lat, lng)` in its common spellings, or the well-known text `POINT (lng lat)`.
pub fn parse_point(text: &str) -> Option<(f64, f64)> {
    let text = text.to_ascii_uppercase();
    let well_known_text = text.strip_prefix("POINT");
    let pair = well_known_text.unwrap_or(&text).trim_matches(['(', ')', ' ']);
    // A bare comma comes last, because it can also be a decimal mark.
    let (first, second) = [";", ", ", " ", ","].iter().find_map(|separator| {
        pair.split_once(separator).filter(|(_, second)| !second.trim().contains(separator))
    })?;
    let (first_degrees, second_degrees) = (parse_degrees(first)?, parse_degrees(second)?);
    if well_known_text.is_some() || second.contains(['N', 'S']) {
        return Some((second_degrees, first_degrees));
    }
    // "47,65" is one number.
    pair.contains(['.', ' ', ';', '°']).then_some((first_degrees, second_degrees))
}
